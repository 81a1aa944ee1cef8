import { CodeGenerator, withMainActivity, type ConfigPlugin } from "expo/config-plugins";

const KOTLIN_GUARD = `    val shareActions = listOf(android.content.Intent.ACTION_SEND, android.content.Intent.ACTION_SEND_MULTIPLE)
    if (savedInstanceState != null && shareActions.any { it == intent.action }) {
      intent.action = android.content.Intent.ACTION_MAIN
    }`;

/**
 * Android recreates the activity of a killed process with its launch intent, which would repeat a share.
 * expo-sharing cannot detect this, because MainActivity passes null to it instead of savedInstanceState.
 */
const withRestoredShareGuard: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: KOTLIN_GUARD,
      tag: "restored-share-guard",
      anchor: /override fun onCreate\(savedInstanceState: Bundle\?\) \{/,
      offset: 1,
      comment: "    //",
    }).contents;
    return activityConfig;
  });

export default withRestoredShareGuard;
