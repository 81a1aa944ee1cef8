export { redirectSystemPath } from "../src/sharing/shareLink";
