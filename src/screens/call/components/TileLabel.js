import { useTranslation } from 'react-i18next';
import OverlayLabel from '@components/OverlayLabel';
import { getShortName } from '@utils/names';

// In a tile this wide the face reaches the bottom edge, so a long name must end before it.
const WIDE_ASPECT_RATIO = 2;
const WIDE_TILE_NAME_FRACTION = 0.3;

/** A party's name and at most one problem. A patient is not told why the other party has no sound. */
const TileLabel = ({ participant, isStalled, isForPatient, tileSize }) => {
  const { t } = useTranslation();
  const { displayName, state, audio } = participant;
  const name = isForPatient ? getShortName(displayName) : displayName;

  if (isStalled) {
    return (
      <OverlayLabel
        heading={name}
        icon="timer-sand"
        text={t('calls.tile.stalled')}
        isLarge={isForPatient}
      />
    );
  }
  if (state === 'joined' && audio !== 'on') {
    return (
      <OverlayLabel
        heading={name}
        icon="microphone-off"
        text={t(
          isForPatient ? 'calls.patient.noSound' : `calls.tile.audio.${audio}`,
        )}
        isLarge={isForPatient}
      />
    );
  }
  const isWide = tileSize.width > tileSize.height * WIDE_ASPECT_RATIO;
  return (
    <OverlayLabel
      text={name}
      numberOfLines={1}
      style={isWide && { maxWidth: tileSize.width * WIDE_TILE_NAME_FRACTION }}
      isLarge={isForPatient}
    />
  );
};

export default TileLabel;
