/** Runs `command`, and reports a failure as one line and exit code 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
