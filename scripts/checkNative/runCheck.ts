/** Prints the result of `assertion`. A failure sets the exit code and lets later checks run. */
export function runCheck(description: string, assertion: () => void): void {
  try {
    assertion();
    console.log(`  pass  ${description}`);
  } catch (error) {
    console.error(`  FAIL  ${description}\n${String(error)}`);
    process.exitCode = 1;
  }
}
