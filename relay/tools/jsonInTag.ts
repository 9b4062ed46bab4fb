/** JSON for a model to read inside a tag. With "<" escaped, the data cannot close the tag and go on in another's voice. */
export const jsonInTag = (data: object): string => JSON.stringify(data).replaceAll('<', '\\u003c')
