export type Unit = 'C' | 'F'

export const unitOptions = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
] as const

/** Whole degrees with a true minus sign, and never "−0°". */
export function degrees(celsius: number, unit: Unit): string {
  const value = Math.round(unit === 'F' ? celsius * 1.8 + 32 : celsius)
  return `${value < 0 ? '−' : ''}${Math.abs(value)}°`
}
