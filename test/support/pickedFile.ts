import type { PickedFile } from '../../app/ports'

export function pickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content
  return { name: 'file', size: bytes.length, read: async (first) => bytes.subarray(0, first) }
}
