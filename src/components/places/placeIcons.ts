import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Plane from 'lucide-react-native/icons/plane';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';

import type { Schemas } from '../../api/types';

export const CATEGORY_ICONS: Record<Schemas['PlaceCategory'], LucideIcon> = {
  area: MapPin,
  town: Building,
  market: Store,
  mall: ShoppingBag,
  hospital: Hospital,
  university: GraduationCap,
  station: TrainFront,
  airport: Plane,
  park: Trees,
  mosque: MoonStar,
  landmark: Landmark,
};

export const SAVED_PLACE_ICONS: Record<Schemas['SavedPlaceKind'], LucideIcon> = {
  home: House,
  work: Briefcase,
  other: Heart,
};
