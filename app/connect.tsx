export { ConnectLinkScreen as default } from "../src/discovery/ui/ConnectLinkScreen";
