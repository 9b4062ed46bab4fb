// A phone's navigator hides the screens behind the front one by itself.
export { Fragment as InFront } from 'react'
