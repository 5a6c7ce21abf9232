import type { Option } from '@/components/common/Chip'
import type { IconName } from '@/components/common/Icon'
import {
  amenityKey,
  commonAmenities,
  propertyTypes,
  type PropertyType
} from '@/contract/properties'
import { TYPE_NAMES } from '@/lib/listings/wording'

export const typeOptions: Option<PropertyType>[] = propertyTypes.map((value) => ({
  value,
  label: TYPE_NAMES[value]
}))

const AMENITY_ICONS: Record<(typeof commonAmenities)[number], IconName> = {
  'Wi-Fi': 'wifi-outline',
  Furnished: 'bed-outline',
  Parking: 'car-outline',
  AC: 'snow-outline',
  'Hot water': 'thermometer-outline',
  'Power backup': 'flash-outline',
  Lift: 'swap-vertical-outline',
  Security: 'shield-outline',
  Balcony: 'sunny-outline',
  Housekeeping: 'sparkles-outline',
  Meals: 'restaurant-outline',
  Laundry: 'shirt-outline',
  'Pets allowed': 'paw-outline',
  Gym: 'barbell-outline',
  Garden: 'leaf-outline',
  Pool: 'water-outline'
}

export function amenityOption(name: string): Option<string> & { icon: IconName } {
  const common = commonAmenities.find((each) => amenityKey(each) === amenityKey(name))
  return { value: name, label: name, icon: common ? AMENITY_ICONS[common] : 'checkmark' }
}
