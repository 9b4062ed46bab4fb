import { storageFailure, toast } from '../../ui/toast'

export const reportUnsaved = (): void => toast.failed(storageFailure('save that setting'))
