/** Sets the time zone of the process until the current test ends. */
export function setProcessTimeZone(timeZone: string) {
  globalThis.hostEnvironment.TZ = timeZone;
}
