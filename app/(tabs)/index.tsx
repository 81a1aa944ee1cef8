export { NearbyScreen as default } from "../../src/discovery/ui/NearbyScreen";
