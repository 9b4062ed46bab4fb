import { useEffect } from 'react'
import { homePlace, savedPlace } from '../../../data/turns/drafts'
import { usePorts, useStores } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { toast } from '../../../ui/toast'

/** At launch, gives a draft the photo that it was waiting for when the system stopped the app, and shows that draft. */
export function useLeftOverPhoto(): void {
  const { camera } = usePorts()
  const { drafts } = useStores().threads
  const navigator = useNavigator()

  useEffect(() => {
    async function recover(): Promise<void> {
      const place = Object.keys(drafts.getState()).find((each) => drafts.at(each).awaitsPhoto)
      if (place) drafts.change(place, { awaitsPhoto: undefined }).catch(() => {})
      // It is taken even if no draft of this account waits, so that it does not stay in the cache.
      const photo = await camera.leftOver?.()
      if (!place || !photo) return
      await drafts.attach(place, photo)
      if (place.startsWith(savedPlace())) navigator.navigate('SavedScreen', { id: place.slice(savedPlace().length) })
      else if (place !== homePlace) navigator.navigate('Answer', { threadId: place })
    }
    recover().catch(() => toast.failedAtTop("Couldn't keep the photo that you were taking. Take it again."))
  }, [camera, drafts, navigator])
}
