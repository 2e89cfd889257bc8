import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {z} from 'zod';

import {ModalScreen} from 'components/content/ModalScreen';
import {DetailScrollView} from 'components/content/Screen';
import {TextField} from 'components/form/TextField';
import {AddressLookup} from 'components/locations/AddressLookup';
import {LocationLimitNotice} from 'components/locations/LocationLimitNotice';
import {PlaceList} from 'components/locations/PlaceList';
import {SearchHints} from 'components/locations/SearchHints';
import {useAddressSearch} from 'hooks/useAddressSearch';
import {useKeyboardHeight} from 'hooks/useKeyboardHeight';
import {usePlaceSearch} from 'hooks/usePlaceSearch';
import type {RootScreenProps} from 'routes';
import {SCREEN_MARGIN} from 'theme';
import {MAX_QUERY_LENGTH} from 'types/place';

const searchSchema = z.object({
  query: z.string().trim().max(MAX_QUERY_LENGTH, `Shorten your search to ${MAX_QUERY_LENGTH} characters or fewer.`),
});

export function AddLocationScreen({navigation}: RootScreenProps<'AddLocation'>): ReactNode {
  const {control} = useForm({resolver: zodResolver(searchSchema), mode: 'onChange', defaultValues: {query: ''}});
  const query = useWatch({control, name: 'query'}).trim();
  const indexPlaces = usePlaceSearch(query);
  const addressSearch = useAddressSearch(query);
  const places = [...indexPlaces, ...addressSearch.places];
  const canLookUpAddress = places.length === 0 && query !== '' && query.length <= MAX_QUERY_LENGTH;
  // An edge-to-edge Android window does not resize, and KeyboardAvoidingView ignores the offset of an iOS page sheet.
  const paddingBottom = useKeyboardHeight() + useSafeAreaInsets().bottom + SCREEN_MARGIN;

  return (
    <ModalScreen title="Add location" onCancel={() => navigation.goBack()}>
      <View style={{paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4}}>
        <TextField
          control={control}
          name="query"
          label="Search for a location"
          icon="search"
          placeholder="City, ZIP code or address"
          autoFocus
          autoCorrect={false}
          autoCapitalize="words"
          enterKeyHint="search"
          onSubmitEditing={canLookUpAddress ? addressSearch.submit : undefined}
        />
      </View>
      {/* The key resets the scroll offset when the top result changes. */}
      <DetailScrollView
        key={places[0]?.key}
        testID="search-results"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{paddingBottom}}>
        <LocationLimitNotice />
        {query === '' && <SearchHints />}
        {places.length > 0 && <PlaceList query={query} places={places} />}
        {canLookUpAddress && <AddressLookup status={addressSearch.status} submit={addressSearch.submit} />}
      </DetailScrollView>
    </ModalScreen>
  );
}
