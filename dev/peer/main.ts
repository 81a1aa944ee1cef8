import { parseCommandLine, USAGE, type ReceiveOptions, type SendOptions } from "./commandLine";
import { runReceiveCommand } from "./receiveCommand";
import { runSendCommand } from "./sendCommand";

const EXIT_FAILURE = 1;
const EXIT_USAGE = 2;

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

async function runCommandLine(args: string[]): Promise<void> {
  if (args.includes("--help")) return console.log(USAGE);
  let options: ReceiveOptions | SendOptions;
  try {
    options = parseCommandLine(args);
  } catch (error) {
    console.error(`${getErrorMessage(error)}\n\n${USAGE}`);
    process.exit(EXIT_USAGE);
  }
  await (options.command === "send" ? runSendCommand(options) : runReceiveCommand(options));
}

runCommandLine(process.argv.slice(2)).catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(EXIT_FAILURE);
});
