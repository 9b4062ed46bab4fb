import { parseJson } from '@va/contract/json'
import { parseScreen, type ScreenSpec } from '@va/contract/screen/spec'
import { useRef, useState, type ReactElement } from 'react'
import type { Host } from '../../app/kit/host'
import { ScreenView } from '../../app/kit/ScreenView'
import { Button } from '../../app/ui/Button'
import { Field } from '../../app/ui/Field'

/** Draws any ScreenSpec, validated as an answer would be. */
export function PastedScreen({ host }: { host: Host }): ReactElement {
  const text = useRef('')
  const [screen, setScreen] = useState<ScreenSpec | null>()
  return (
    <>
      <Field
        label="ScreenSpec"
        multiline
        spellCheck={false}
        error={screen === null ? 'Paste JSON with a title and components.' : undefined}
        onChangeText={(typed) => (text.current = typed)}
      />
      <Button kind="tinted" label="Draw" onPress={() => setScreen(parseScreen(parseJson(text.current)) ?? null)} />
      {screen && <ScreenView key={screen.title} screen={screen} host={host} isNew />}
    </>
  )
}
