import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { createOptionalTextSchema } from '../../utils/typedInput';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { FieldError } from '../FieldError';
import { FormTextField } from '../FormTextField';
import { Row } from '../Row';
import { StarsInput } from '../Stars';
import { Text } from '../Text';

type RatingTag = Schemas['RatingTag'];

const MAX_COMMENT_LENGTH = 300;
const MAX_LOW_STARS = 3;
const PRAISE_TAGS: RatingTag[] = [
  'felt_safe',
  'clean_vehicle',
  'on_time',
  'polite',
  'careful_driving',
];
const COMPLAINT_TAGS: RatingTag[] = [
  'late',
  'rude',
  'unsafe_driving',
  'unclean_vehicle',
  'asked_for_more',
];

function getTagsFor(stars: number): RatingTag[] {
  return stars > 0 && stars <= MAX_LOW_STARS ? COMPLAINT_TAGS : PRAISE_TAGS;
}

export const ratingSchema = z
  .object({
    stars: z.number().min(1, 'rating.starsRequired'),
    tags: z.array(z.custom<RatingTag>()),
    comment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
  })
  // A tag that was chosen under another number of stars is hidden, so it is not sent.
  .transform(({ stars, tags, comment }): Schemas['Rating'] => ({
    stars,
    tags: tags.filter((tag) => getTagsFor(stars).includes(tag)),
    comment: comment || undefined,
  }));

type RatingFieldsProps = {
  control: Control<z.input<typeof ratingSchema>, unknown, Schemas['Rating']>;
  captainName: string;
};

export function RatingFields({ control, captainName }: RatingFieldsProps) {
  const { t } = useTranslation();
  const { field: stars, fieldState } = useController({ control, name: 'stars' });
  const { field: tags } = useController({ control, name: 'tags' });

  function toggleTag(tag: RatingTag) {
    const otherTags = tags.value.filter((chosen) => chosen !== tag);
    tags.onChange(tags.value.includes(tag) ? otherTags : [...otherTags, tag]);
  }

  return (
    <Card>
      <Text role="heading" variant="heading" centered>
        {t('rating.question', { name: captainName })}
      </Text>
      <StarsInput value={stars.value} onChange={stars.onChange} />
      <FieldError message={fieldState.error?.message} />
      <Row wrap style={styles.tags}>
        {getTagsFor(stars.value).map((tag) => (
          <Chip
            key={tag}
            label={t(`rating.tags.${tag}`)}
            selected={tags.value.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </Row>
      <FormTextField
        control={control}
        name="comment"
        label={t('rating.comment')}
        placeholder={t('rating.comment')}
        hideLabel
        multiline
        minHeight={84}
        maxCodePoints={MAX_COMMENT_LENGTH}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { justifyContent: 'center' },
});
