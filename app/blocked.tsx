export { BlockedDevicesScreen as default } from "../src/settings/BlockedDevicesScreen";
