import { useMutation } from '@tanstack/react-query'
import { emailIn, signInCodeDigits, signInLinkDigits } from '@va/contract/account'
import MailCheck from 'lucide-react-native/icons/mail-check'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAbout, usePorts } from '../../host/context'
import { Button } from '../../ui/Button'
import { Field } from '../../ui/Field'
import { Notice } from '../../ui/Notice'
import { space } from '../../ui/theme'
import type { UnusedLink } from './SignInLinks'
import { useSignIn } from './useSignIn'

type Problems = { email?: string; code?: string }
/** `awaitedEmail` was sent a mail before this form opened, perhaps before the app was restarted. */
type Props = { knownEmail?: string; awaitedEmail?: string; link?: UnusedLink; onAwaitingCode?: () => void }

export function EmailForm({ knownEmail, awaitedEmail, link, onAwaitingCode }: Props): ReactElement {
  const { links } = usePorts()
  const signIn = useSignIn()
  const shortcut = useAbout()?.notice?.link
  const [email, setEmail] = useState(link?.email ?? awaitedEmail ?? knownEmail ?? '')
  const codeOfLink = link?.code.slice(0, signInCodeDigits)
  const [code, setCode] = useState(codeOfLink ?? '')
  const [sentTo, setSentTo] = useState<string>()
  const [wantsCode, setWantsCode] = useState(link !== undefined || awaitedEmail !== undefined)
  const [problems, setProblems] = useState<Problems>({ code: link?.problem })
  useEffect(() => (wantsCode ? onAwaitingCode?.() : undefined), [wantsCode, onAwaitingCode])

  async function attempt(step: 'send' | 'redeem'): Promise<Problems> {
    const address = emailIn(email)
    if (!address) return { email: 'Enter an address such as name@example.com.' }
    if (step === 'send') {
      const { problem, hasMail } = await signIn.sendLink(address)
      setSentTo(problem ? undefined : address)
      if (hasMail) setWantsCode(true)
      return { email: problem }
    }
    // The field shows a link's first digits, which are the printed code. The whole of it works even when that is locked.
    const digits = link && code === codeOfLink ? link.code : code.replace(/\D/g, '')
    return {
      code:
        digits.length === signInCodeDigits || digits.length === signInLinkDigits
          ? await signIn.withCode(address, digits)
          : `Enter the ${signInCodeDigits} digits from the message.`,
    }
  }
  const {
    mutate,
    isPending,
    variables: step,
  } = useMutation({ mutationFn: attempt, onMutate: () => setProblems({}), onSuccess: setProblems })
  const send = (
    <Button
      label="Send link"
      kind={wantsCode ? 'plain' : 'filled'}
      busy={isPending && step === 'send'}
      onPress={() => mutate('send')}
    />
  )

  return (
    <View style={styles.form}>
      <Field
        label="Email"
        value={email}
        error={problems.email}
        hint={link && !link.email ? 'Enter the address that this link was sent to.' : undefined}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={setEmail}
        onSubmitEditing={() => mutate(code ? 'redeem' : 'send')}
      />
      {sentTo !== undefined && (
        <Notice icon={MailCheck} text={`We sent a link to ${sentTo}. Open it on this device, or type its code below.`}>
          {shortcut && <Button label={shortcut.label} onPress={() => void links.open(shortcut.url)} />}
        </Notice>
      )}
      {wantsCode && (
        <>
          <Field
            label="Code"
            value={code}
            error={problems.code}
            hint={sentTo === undefined && !link ? 'From the email that we sent you.' : undefined}
            autoFocus={sentTo !== undefined}
            inputMode="numeric"
            autoComplete="one-time-code"
            enterKeyHint="go"
            onChangeText={setCode}
            onSubmitEditing={() => mutate('redeem')}
          />
          <Button
            label="Sign in"
            kind={shortcut ? 'tinted' : 'filled'}
            busy={isPending && step === 'redeem'}
            onPress={() => mutate('redeem')}
          />
        </>
      )}
      {send}
    </View>
  )
}

const styles = StyleSheet.create({ form: { gap: space.m } })
