import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { OptionRow } from '@/components/ui/OptionRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useListingField } from '@/hooks/listing-form/useListingField';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { formatPhone } from '@/lib/phone';

import type { StepProps } from './StepProps';

export function ContactStep({ actions }: StepProps) {
  const { t } = useTranslation();
  const showPhone = useListingField('showPhone');
  const { onChange: setLicenseNumber, ...licenseField } = useListingField('adLicenseNumber');

  return (
    <ScrollBody actions={actions}>
      <Card title={t('listingForm.contact.title')}>
        <View role="radiogroup" aria-label={t('listingForm.contact.title')} className="gap-2">
          <OptionRow
            icon={Phone}
            label={t('listingForm.contact.callsAndMessages')}
            isSelected={showPhone.value}
            onPress={() => showPhone.onChange(true)}
          />
          <OptionRow
            icon={MessageCircle}
            label={t('listingForm.contact.messagesOnly')}
            isSelected={!showPhone.value}
            onPress={() => showPhone.onChange(false)}
          />
        </View>
        <FieldError message={showPhone.error} />
        <PhoneNotice isPhoneShown={showPhone.value} />
      </Card>
      <Card title={t('listingForm.contact.licenseTitle')}>
        <TextField
          label={t('listing.fields.adLicenseNumber')}
          hint={t('listingForm.contact.licenseHint')}
          placeholder={t('common.optional')}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={setLicenseNumber}
          {...licenseField}
        />
      </Card>
    </ScrollBody>
  );
}

function PhoneNotice({ isPhoneShown }: { isPhoneShown: boolean }) {
  const { t } = useTranslation();
  const phone = useSignedInUser()?.phone;

  if (isPhoneShown && !phone) {
    return (
      <Button
        variant="secondary"
        size="medium"
        icon={Smartphone}
        label={t('listingForm.contact.addPhone')}
        onPress={() => router.navigate('/account/phone')}
      />
    );
  }
  return (
    <Text variant="caption" color="muted">
      {isPhoneShown && phone
        ? t('listingForm.contact.shownHint', { phone: formatPhone(phone) })
        : t('listingForm.contact.hiddenHint')}
    </Text>
  );
}
