export { ShareScreen as default } from "../src/sharing/ui/ShareScreen";
