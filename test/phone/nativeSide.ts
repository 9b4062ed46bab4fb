// This runs in the bundle's own context, so that libraries take its objects for plain ones. Node is not there.
import { likeHermes } from '../support/likeHermes'

export type NativeView = { name: string; props: Record<string, unknown>; children: NativeView[] }

/**
 * Native code that can be called, constructed or extended, and does nothing. So a new native library needs an entry
 * below only if the app reads an answer from it before sign-in.
 */
function inert(answers: object = {}) {
  return new Proxy(answers, {
    // As with any object that native code owns.
    has: () => true,
    get: (known, name) =>
      name in known || typeof name === 'symbol' || name === 'then' ? known[name] : (known[name] = member()),
  })
}

function member() {
  return function () {
    return new.target ? undefined : inert()
  }
}

/** Any module that is asked for exists, unless it is listed as `null`. */
const modules = (known: Record<string, object | null>) =>
  new Proxy({}, { get: (made, name: string) => (made[name] ??= known[name] === null ? null : inert(known[name])) })

const constants = (values: object) => ({ getConstants: () => values })
const screen = { width: 390, height: 844, scale: 3, fontScale: 1 }

class EventEmitter {
  addListener() {
    return { remove() {} }
  }
  removeAllListeners() {}
}

type Hooks = { onDraw: (views: NativeView[]) => void; onError: (error: unknown) => void }

/** Sets the globals that Hermes, React Native and the libraries' native code give a bundle, on a fresh install, offline. */
export function standIn(platform: string, { onDraw, onError }: Hooks) {
  const reactNativeModules = modules({
    // A flag with no answer keeps its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { has: () => true, get: () => () => undefined }),
    EXDevLauncher: null,
    ExpoGo: null,
    ExpoUpdates: null,
    NativePerformanceCxx: { now: () => Date.now() },
    NativeMicrotasksCxx: { queueMicrotask },
    PlatformConstants: constants({ osVersion: '27.0', Version: 36, reactNativeVersion: { major: 0, minor: 86 } }),
    SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
    DeviceInfo: constants({ Dimensions: { window: screen, screen } }),
    AppState: constants({ initialAppState: 'active' }),
    I18nManager: constants({ isRTL: false }),
    Appearance: { getColorScheme: () => 'light' },
    [platform === 'ios' ? 'LinkingManager' : 'IntentAndroid']: { getInitialURL: async () => null },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: { frame: { x: 0, y: 0, ...screen }, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
    }),
  })

  const expoModules = modules({
    ExpoGo: null,
    ExpoUpdates: null,
    ExponentConstants: { manifest: {} },
    ExpoSecureStore: { getValueWithKeyAsync: async () => null },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
    ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: false }) },
    ExpoLocalization: { getLocales: () => [{ languageTag: 'en-US' }], getCalendars: () => [{ timeZone: 'UTC' }] },
  })

  const clone = (view: NativeView, props = {}, children = view.children) => ({
    name: view.name,
    props: { ...view.props, ...props },
    children: [...children],
  })

  likeHermes()
  Object.assign(globalThis, {
    requestAnimationFrame: (draw) => setTimeout(() => draw(Date.now()), 16),
    cancelAnimationFrame: clearTimeout,
    HermesInternal: { hasPromise: () => true },
    nativeLoggingHook: (text: string, level: number) => level >= 3 && onError(new Error(text)),

    RN$Bridgeless: true,
    RN$useAlwaysAvailableJSErrorHandling: true,
    RN$handleException: onError,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    nativeModuleProxy: reactNativeModules,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: inert({
      createNode: (_tag, name, _root, props) => ({ name, props: { ...props }, children: [] }),
      cloneNodeWithNewProps: (view, props) => clone(view, props),
      cloneNodeWithNewChildren: (view) => clone(view, {}, []),
      cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (views, view) => views.push(view),
      completeRoot: (_root, views) => onDraw(views),
    }),

    expo: inert({
      modules: expoModules,
      EventEmitter,
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    }),
    __OPSQLiteProxy: inert(),
    __reanimatedModuleProxy: inert({ getSettledUpdates: () => [] }),
    __workletsModuleProxy: inert(),
  })
}
