import { type } from 'arktype'
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as Style,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication'
import type { AppleSignIn } from '../../ports'

const Cancellation = type({ code: "'ERR_REQUEST_CANCELED'" })
const Tokens = type({ identityToken: 'string', authorizationCode: 'string' })

export const appleSignIn: AppleSignIn = {
  Button: ({ onPress, dark }) => (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={dark ? Style.WHITE : Style.BLACK}
      cornerRadius={12}
      style={{ height: 50, width: '100%' }}
      onPress={onPress}
    />
  ),
  async signIn(nonce) {
    try {
      // The relay decides by the address who may sign up, and does not keep it.
      const requestedScopes = [AppleAuthenticationScope.EMAIL]
      const { identityToken, authorizationCode } = Tokens.assert(await signInAsync({ nonce, requestedScopes }))
      return { identityToken, authorizationCode, nonce }
    } catch (error) {
      if (Cancellation.allows(error)) return 'cancelled'
      throw error
    }
  },
}
