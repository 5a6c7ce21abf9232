import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { PinMap } from '@/components/map/PinMap'
import type { Property } from '@/contract/properties'
import { placeOf } from '@/lib/listings/wording'

import { amenityOption } from '../options'

export const Particulars = ({ listing }: { listing: Property }): ReactElement => (
  <>
    {!!listing.description && (
      <Section ruled title="About this home">
        <Text>{listing.description}</Text>
      </Section>
    )}
    {listing.amenities.length > 0 && (
      <Section ruled title="Amenities">
        <View className="flex-row flex-wrap gap-y-3">
          {listing.amenities.map(amenityOption).map(({ label, icon }) => (
            <View key={label} className="w-1/2 flex-row items-center gap-2.5 pr-2">
              <Icon name={icon} />
              <Text className="flex-1">{label}</Text>
            </View>
          ))}
        </View>
      </Section>
    )}
    <Section ruled title="Location">
      {listing.address ? (
        <>
          <Text>
            {listing.address}, {placeOf(listing)} {listing.postalCode}
          </Text>
          <PinMap point={{ lat: listing.lat, lng: listing.lng }} label={placeOf(listing)} />
        </>
      ) : (
        <Text>{placeOf(listing)}. You get the address and the map when you ask to visit.</Text>
      )}
    </Section>
  </>
)
