import { ListRow, type ListRowProps } from './ListRow';
import { RadioIndicator } from './RadioIndicator';
import { joinLabels } from './RowText';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'icon' | 'leading' | 'disabled'
> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={joinLabels(rowProps.title, rowProps.subtitle, rowProps.value)}
      numberOfLines={2}
      hasChevron={false}
      indicator={<RadioIndicator isSelected={isSelected} />}
      {...rowProps}
    />
  );
}
