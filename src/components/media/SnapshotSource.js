import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useControllers } from '@hooks/useControllers';

/** Marks the video of `memberId` as capturable. Anything else inside it would be captured too. */
const SnapshotSource = ({ memberId, ...viewProps }) => {
  const { snapshot } = useControllers();
  const viewRef = useRef(null);

  useEffect(
    () => snapshot.registerSource({ memberId, view: viewRef.current }),
    [snapshot, memberId],
  );

  return <View ref={viewRef} collapsable={false} {...viewProps} />;
};

export default SnapshotSource;
