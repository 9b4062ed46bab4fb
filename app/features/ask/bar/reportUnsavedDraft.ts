import { toast } from '../../../ui/toast'

export const reportUnsavedDraft = (): void =>
  toast.failedAtTop("Couldn't save your draft. It stays until the app closes.")
