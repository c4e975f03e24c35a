/** Prints the outcome of `check`. A failure sets the exit code, and later checks still run. */
export async function runCheck(title: string, check: () => void | Promise<void>): Promise<void> {
  try {
    await check();
    console.log(`PASS ${title}`);
  } catch (error) {
    process.exitCode = 1;
    console.error(`FAIL ${title}\n${String(error)}\n`);
  }
}
