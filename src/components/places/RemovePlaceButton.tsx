import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useDeletePlaceMutation, type SavedPlace } from '../../api/savedPlaces';
import { Button } from '../Button';
import { confirmAction } from '../ConfirmDialog';
import { showErrorToast } from '../Toast';

type RemovePlaceButtonProps = { place: SavedPlace; onRemoved: () => void };

export function RemovePlaceButton({ place, onRemoved }: RemovePlaceButtonProps) {
  const { t } = useTranslation();
  const deletePlace = useDeletePlaceMutation();

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('places.saved.removeTitle', { label: place.label }),
      message: t('places.saved.removeMessage'),
      confirmLabel: t('places.saved.removeConfirm'),
      icon: Trash,
      destructive: true,
    });
    if (isConfirmed) {
      deletePlace.mutate(place.id, {
        onSuccess: () => onRemoved(),
        onError: showErrorToast,
      });
    }
  }

  return (
    <Button
      variant="dangerText"
      icon={Trash}
      label={t('places.saved.remove')}
      pending={deletePlace.isPending}
      onPress={confirmRemoval}
    />
  );
}
