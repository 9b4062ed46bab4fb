import { toast } from '../../ui/toast'

export const reportUnsaved = (): void =>
  toast.failed("Couldn't save that setting. Free some space on this device and try again.")
