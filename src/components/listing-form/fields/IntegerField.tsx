import { NumberField } from '@/components/ui/NumberField';
import { useListingField } from '@/hooks/listing-form/useListingField';

interface IntegerFieldProps {
  name: 'priceSar' | 'areaM2';
  label: string;
  unit: string;
  hint?: string;
}

export function IntegerField({ name, ...props }: IntegerFieldProps) {
  const { onChange, ...field } = useListingField(name);
  return <NumberField onChangeText={onChange} {...field} {...props} />;
}
