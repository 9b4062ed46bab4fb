import { toast } from '../../../ui/toast'

export const reportUnsavedDraft = (): void => toast.failed("Couldn't save your draft. It stays until the app closes.")
