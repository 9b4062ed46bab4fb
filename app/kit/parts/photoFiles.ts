import type { PhotoKey } from '@va/contract/photos'
import type { ImageSourcePropType } from 'react-native'

// Metro bundles only the files that are named in full.
export const photoFiles: Record<PhotoKey, ImageSourcePropType> = {
  'place-city-sunset': require('../../assets/photos/place-city-sunset.jpg'),
  'place-singapore': require('../../assets/photos/place-singapore.jpg'),
  'place-rome': require('../../assets/photos/place-rome.jpg'),
  'place-mountain-lake': require('../../assets/photos/place-mountain-lake.jpg'),
  'place-green-hills': require('../../assets/photos/place-green-hills.jpg'),
  'place-desert': require('../../assets/photos/place-desert.jpg'),
  'place-mountain-trail': require('../../assets/photos/place-mountain-trail.jpg'),
  'place-sunset': require('../../assets/photos/place-sunset.jpg'),
  'place-paris': require('../../assets/photos/place-paris.jpg'),
  'place-berlin': require('../../assets/photos/place-berlin.jpg'),
  'place-machu-picchu': require('../../assets/photos/place-machu-picchu.jpg'),
  'place-great-wall': require('../../assets/photos/place-great-wall.jpg'),
  'place-petra': require('../../assets/photos/place-petra.jpg'),
  'place-castle': require('../../assets/photos/place-castle.jpg'),
  'food-fig': require('../../assets/photos/food-fig.jpg'),
  'food-citrus': require('../../assets/photos/food-citrus.jpg'),
  'food-coffee': require('../../assets/photos/food-coffee.jpg'),
}
