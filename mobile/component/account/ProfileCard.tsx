import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { User } from '@arriero/core/accounts/account';
import { Icon } from '@/component/common/Icon';
import { Text } from '@/component/common/Text';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/sessionSlice';
import { dotted } from '@/utils/dotted';

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const company = useAppSelector(selectProfile)?.company;
  return (
    <View accessible className="gap-3 rounded-2xl bg-night p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-14 w-14 items-center justify-center rounded-full bg-brand">
          <Icon name="user" size={24} />
        </View>
        <View className="flex-1">
          <Text size="title" weight="heavy" color="white">
            {user.name}
          </Text>
          <Text size="small" weight="bold" color="brand">
            {t(`account.role.${user.role}`)}
          </Text>
        </View>
      </View>
      <View className="gap-0.5">
        <Text size="small" color="white">
          {user.email}
        </Text>
        {company && (
          <Text size="small" color="white">
            {dotted(company.name, company.code)}
          </Text>
        )}
      </View>
    </View>
  );
}
