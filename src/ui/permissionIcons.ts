import type { Icon } from "phosphor-react-native";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { WifiHighIcon } from "phosphor-react-native/src/icons/WifiHigh";

import type { PermissionName } from "../platform/permissions";

export const PERMISSION_ICONS: Record<PermissionName, Icon> = {
  localNetwork: WifiHighIcon,
  notifications: BellIcon,
  microphone: MicrophoneIcon,
  camera: CameraIcon,
};
