/** Words a failed write, such as `storageFailure('save this screen')`. A full disk is the cause that a user can mend. */
export const storageFailure = (action: string): string =>
  `Couldn't ${action}. Free some space on this device and try again.`
