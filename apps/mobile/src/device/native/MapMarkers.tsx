import { PIN, STATUS_COLOURS } from "@plumbmark/shared";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, type MapMarkerProps, Marker } from "react-native-maps";
import { Pin } from "../../components/Pin";
import { colours, radius, sizes } from "../../theme";
import type { Fix } from "../capture";
import type { MapPin } from "../views";
import { toLatLng } from "./mapGeometry";

/** Android redraws a marker's view many times a second until told that it no longer changes. */
function StillMarker({ children, ...marker }: MapMarkerProps): ReactNode {
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Marker {...marker} tracksViewChanges={!isLaidOut}>
      <View collapsable={false} onLayout={() => setIsLaidOut(true)}>
        {children}
      </View>
    </Marker>
  );
}

export function TaskMarker({ pin, onPress }: { pin: MapPin; onPress: () => void }): ReactNode {
  return (
    <StillMarker
      // A still marker shows another status only when it is made anew.
      key={pin.status}
      coordinate={toLatLng(pin)}
      accessibilityLabel={pin.label}
      // Both put the tip on the place: Google Maps reads the first, Apple Maps the second.
      anchor={{ x: 0.5, y: 1 }}
      centerOffset={{ x: 0, y: -PIN.height / 2 }}
      onPress={onPress}
    >
      <Pin status={pin.status} />
    </StillMarker>
  );
}

export function OwnPositionMarker({ fix }: { fix: Fix }): ReactNode {
  return (
    <>
      {fix.accuracy !== null && (
        <Circle
          center={toLatLng(fix)}
          radius={fix.accuracy}
          fillColor={colours.accuracyFill}
          strokeColor={colours.accuracyFill}
        />
      )}
      <StillMarker coordinate={toLatLng(fix)} anchor={{ x: 0.5, y: 0.5 }}>
        <View style={styles.dot} />
      </StillMarker>
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colours.surface,
    backgroundColor: STATUS_COLOURS.open.pin,
  },
});
