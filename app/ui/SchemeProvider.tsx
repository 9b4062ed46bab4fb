import { createContext, type PropsWithChildren, type ReactElement } from 'react'
import { useColorScheme } from 'react-native'

export const IsDarkContext = createContext(false)

/** Asks the system once for all that is drawn. In a browser, each asking can swallow the event that tells of a change. */
export function SchemeProvider({ children }: PropsWithChildren): ReactElement {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>
}
