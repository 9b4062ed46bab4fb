import { useTextScale } from './textScale'

/** Text is so large that what stood side by side must stack. */
export const useIsLargeText = (): boolean => useTextScale() >= 1.4
