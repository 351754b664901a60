import { MD3LightTheme, type MD3Theme } from "react-native-paper";
import { colours, radius } from ".";

const { surface } = colours;

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radius.control,
  colors: {
    ...MD3LightTheme.colors,
    primary: colours.primary,
    onPrimary: colours.onPrimary,
    primaryContainer: colours.selected,
    secondaryContainer: colours.selected,
    background: colours.page,
    surface,
    surfaceVariant: colours.detailPage,
    onSurface: colours.text,
    onSurfaceVariant: colours.secondaryText,
    outline: colours.inputBorder,
    outlineVariant: colours.divider,
    error: colours.danger,
    errorContainer: colours.dangerFill,
    inverseSurface: colours.text,
    inverseOnSurface: surface,
    inversePrimary: colours.selectedBorder,
    // Paper tints raised surfaces purple.
    elevation: {
      level0: colours.clear,
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  },
};
