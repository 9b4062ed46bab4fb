import { useMutation, useQuery } from '@tanstack/react-query'
import { use, useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAbout, usePorts, useSession } from '../../host/context'
import { Notice } from '../../ui/Notice'
import { Page, PageScroll } from '../../ui/Page'
import { Text } from '../../ui/Text'
import { space, useIsDark } from '../../ui/theme'
import { EmailForm } from './EmailForm'
import { UnusedLinkContext } from './SignInLinks'
import { useSignIn } from './useSignIn'
import { WelcomePicture } from './WelcomePicture'

type Props = { onClose?: () => void; onAwaitingCode?: () => void }

/** With `onClose` it renews a session that has ended, over an account that stays open. */
export function SignInScreen({ onClose, onAwaitingCode }: Props): ReactElement {
  const { appleSignIn } = usePorts()
  const session = useSession()
  const about = useAbout()
  const link = use(UnusedLinkContext)
  const isDark = useIsDark()
  const signIn = useSignIn()
  const apple = useMutation({ mutationFn: signIn.withApple })
  const awaited = useQuery({
    queryKey: ['awaitedEmail'],
    queryFn: async () => ({ email: await signIn.awaitedEmail() }),
  })
  useEffect(
    () => session.subscribe(({ current }, before) => current !== before.current && onClose?.()),
    [session, onClose],
  )

  return (
    <Page title={onClose && 'Session ended'} onBack={onClose}>
      <PageScroll>
        <View style={[styles.content, !onClose && styles.centred]}>
          {onClose ? (
            <Text tone="muted">
              Sign in again to keep asking. Your question, records and saved screens are still here.
            </Text>
          ) : (
            <View style={styles.welcome}>
              <WelcomePicture />
              <Text heading={1} variant="display">
                Visual Assistant
              </Text>
              <Text tone="muted">
                Ask by text, voice or photo, and get a screen made for your question. Your records stay on this device.
              </Text>
            </View>
          )}
          {!awaited.isPending && (
            <EmailForm
              key={JSON.stringify(link)}
              link={link}
              onAwaitingCode={onAwaitingCode}
              awaitedEmail={awaited.data?.email}
              knownEmail={session.getState().current?.email}
            />
          )}
          {appleSignIn && about?.appleSignIn && (
            <appleSignIn.Button dark={isDark} onPress={() => !apple.isPending && apple.mutate(appleSignIn)} />
          )}
          {apple.data !== undefined && <Notice tone="danger" text={apple.data} />}
          {about?.notice && <Notice text={about.notice.text} />}
        </View>
      </PageScroll>
    </Page>
  )
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: space.xl, paddingHorizontal: space.s },
  centred: { flexGrow: 1, justifyContent: 'center', paddingTop: space.l },
  welcome: { gap: space.s },
})
