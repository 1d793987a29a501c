import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import AutoAnswerSwitch from '@components/calls/AutoAnswerSwitch';
import MemberPickerSheet from '@components/MemberPickerSheet';
import ShortcutTile from '@components/ShortcutTile';
import {
  Avatar,
  BottomSheet,
  Button,
  ListGroup,
  ListRow,
  Notice,
} from '@components/ui';
import { useControllers } from '@hooks/useControllers';
import { useIsConnected } from '@store/connectionStore';
import { useCurrentMember } from '@store/sessionStore';
import { spacing } from '@theme';
import { getShortName } from '@utils/names';
import { hasNeverConnected } from '../memberList';

const MemberSheet = ({ member, subtitle, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { call } = useControllers();
  const currentMember = useCurrentMember();
  const isConnected = useIsConnected();
  const [isPickingSecondCallee, setIsPickingSecondCallee] = useState(false);
  const name = getShortName(member.displayName);
  const isPatient = member.role === 'patient';
  const patientParams = { patientId: member.id };

  const startCall = calleeIds => {
    onClose();
    call.startCall(calleeIds);
  };
  const openRoute = (routeName, params) => {
    onClose();
    navigation.navigate(routeName, params);
  };
  const openCamera = () => openRoute('Monitor', { memberId: member.id });

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      name={member.displayName}
      subtitle={subtitle}
      leading={<Avatar member={member} size={56} />}
    >
      {!isConnected && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message={t('people.sheet.offline')}
        />
      )}
      {isPatient && currentMember.isAdmin && hasNeverConnected(member) && (
        <Notice
          tone="warning"
          icon="television"
          title={t('people.sheet.noDevice')}
          message={t('people.sheet.getCode', { name })}
          onPress={() => openRoute('InviteMember', patientParams)}
        />
      )}
      <Button
        label={t('people.sheet.call')}
        icon="video"
        disabled={!isConnected}
        hasPreferredFocus
        onPress={() => startCall([member.id])}
      />
      {isPatient && (
        <View style={styles.tiles}>
          <ShortcutTile
            icon="cctv"
            tone="success"
            label={t('people.sheet.camera')}
            disabled={!isConnected}
            onPress={openCamera}
          />
          <ShortcutTile
            icon="image-multiple"
            label={t('people.sheet.album')}
            onPress={() => openRoute('Albums', patientParams)}
          />
          <ShortcutTile
            icon="message-text"
            tone="danger"
            label={t('people.sheet.message')}
            onPress={() => openRoute('ComposeMessage', patientParams)}
          />
        </View>
      )}
      <ListGroup>
        <ListRow
          icon="account-multiple-plus"
          title={t('people.sheet.callWithSecond')}
          disabled={!isConnected}
          onPress={() => setIsPickingSecondCallee(true)}
        />
        {isPatient && <AutoAnswerSwitch patientId={member.id} />}
        {isPatient && (
          <ListRow
            icon="card-account-details"
            title={t('people.sheet.patientPage')}
            subtitle={t('people.sheet.patientPageHint')}
            onPress={() => openRoute('Patient', patientParams)}
          />
        )}
        {!isPatient && (
          <ListRow
            icon="cctv"
            tone="success"
            title={t('people.sheet.camera')}
            disabled={!isConnected}
            onPress={openCamera}
          />
        )}
        {!isPatient && (
          <ListRow
            icon="history"
            tone="held"
            title={t('people.sheet.history')}
            onPress={() => openRoute('History', { memberId: member.id })}
          />
        )}
      </ListGroup>
      <MemberPickerSheet
        isVisible={isPickingSecondCallee}
        onClose={() => setIsPickingSecondCallee(false)}
        title={t('people.sheet.pickSecond')}
        subtitle={t('people.sheet.pickSecondHint', { name })}
        filter={({ id }) => id !== member.id && id !== currentMember.id}
        onSelect={secondCallee => startCall([member.id, secondCallee.id])}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
});

export default MemberSheet;
