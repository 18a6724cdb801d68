import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ExpiredRequestSheet } from '../../components/booking/ExpiredRequestSheet';
import { HomeHeader } from '../../components/booking/HomeHeader';
import { LocationProblem } from '../../components/booking/LocationProblem';
import { SearchButton } from '../../components/booking/SearchButton';
import { useGpsPickup } from '../../components/booking/useGpsPickup';
import { useStopAddress } from '../../components/booking/useStopAddress';
import { MapScreen } from '../../components/map/MapScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RecentPlaces } from '../../components/places/RecentPlaces';
import { SavedPlaceChips } from '../../components/places/SavedPlaceChips';
import { usePlacePicker } from '../../components/places/usePlacePicker';
import { SheetHeader } from '../../components/SheetHeader';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { setPickup, useBookingDraftStore } from '../../store/bookingDraftStore';
import { useLastRequestStore } from '../../store/lastRequestStore';
import { useRecentPlacesStore } from '../../store/recentPlacesStore';
import { useUser } from '../../store/serverStateStore';
import { getKarachiCalendar } from '../../utils/dates';
import { getServerNow } from '../../utils/serverClock';
import { getFirstName } from '../../utils/text';

const RECENT_PLACE_COUNT = 2;
const DROPOFF_PICKER = { target: 'dropoff', startsBooking: true } as const;

function getPartOfDay() {
  const { hour } = getKarachiCalendar(getServerNow());
  if (hour < 4 || hour >= 17) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function PassengerHomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const name = getFirstName(useUser().name);
  const gps = useGpsPickup();
  const pickup = useBookingDraftStore((draft) => draft.pickup);
  const { address } = useStopAddress(pickup);
  const recentPlaces = useRecentPlacesStore((recent) => recent.places);
  const lastRequestId = useLastRequestStore((last) => last.requestId);
  const picker = usePlacePicker(DROPOFF_PICKER);
  const pickupLabel = t('booking.home.pickupLabel', { address });

  return (
    <>
      <MapScreen
        aboveTabBar
        maxHeightRatio={0.5}
        focus={pickup ? [pickup] : []}
        header={<HomeHeader />}
        pin={pickup && { shape: 'dot', label: pickupLabel, onMove: setPickup }}
        onLocate={gps.locate}
      >
        <SheetHeader
          title={t(`booking.home.greetings.${getPartOfDay()}`, { name })}
          subtitle={gps.status === 'locating' && !pickup ? t('booking.home.locating') : undefined}
        />
        <OfflineBanner message={t('booking.offline')} />
        <LocationProblem gps={gps} />
        <SearchButton
          label={t('places.titles.dropoff')}
          onPress={() => navigation.navigate('PlaceSearch', DROPOFF_PICKER)}
        />
        <SavedPlaceChips onChoose={picker.chooseLocation} />
        <RecentPlaces
          places={recentPlaces.slice(0, RECENT_PLACE_COUNT)}
          onChoose={picker.choosePlace}
        />
      </MapScreen>
      {isFocused && lastRequestId && <ExpiredRequestSheet requestId={lastRequestId} />}
    </>
  );
}
