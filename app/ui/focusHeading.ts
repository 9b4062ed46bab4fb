/** A phone's navigator tells the screen reader of a new screen by itself. */
export const focusHeading: (page: unknown) => void = () => {}
