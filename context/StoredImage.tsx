import { useEffect, useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useApp } from './AppContext';

function Picture({ path, onSettled }: { path: string; onSettled(path: string): void }) {
  const { files } = useApp().services;
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    let wanted = true;
    // A missing file leaves the place empty; opening its project names the cause.
    const shown = files.display(path).catch(() => null);
    void shown.then((file) => wanted && (file ? setUri(file.uri) : onSettled(path)));
    return () => {
      wanted = false;
      void shown.then((file) => file?.release());
    };
  }, [files, path, onSettled]);

  const [settle] = useState(() => () => onSettled(path));
  if (!uri) return null;
  return (
    <Image
      alt=""
      source={{ uri }}
      resizeMode="contain"
      fadeDuration={0}
      onLoadEnd={settle}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface Props {
  /** Null keeps the picture that is showing, until its successor has been drawn. */
  path: string | null;
  style?: StyleProp<ViewStyle>;
  /** Without it the picture is decoration. */
  alt?: string;
}

/** A stored file, contained in its box. The old picture stays until the new one has loaded. */
export function StoredImage({ path, style, alt }: Props) {
  const [settled, setSettled] = useState(path);
  return (
    <View
      {...(alt ? { accessible: true, role: 'img', 'aria-label': alt } : { 'aria-hidden': true })}
      style={style}
    >
      {[...new Set([settled, path])].map(
        (layer) => layer && <Picture key={layer} path={layer} onSettled={setSettled} />,
      )}
    </View>
  );
}
