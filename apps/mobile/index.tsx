// i18next needs Intl.PluralRules, which Hermes lacks.
import "intl-pluralrules";
import { registerRootComponent } from "expo";
import { phoneDevice } from "./src/device/native/phoneDevice";
import { Root } from "./src/Root";

const device = phoneDevice();

registerRootComponent(() => <Root device={device} />);
