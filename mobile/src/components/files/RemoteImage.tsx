import { Image, type ImageProps } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactElement, useMemo, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type ApiPath, getApiUrl, getAuthorizationHeaders } from "../../core/api/transport";
import { useIsOnline } from "../../core/offline/connectivity";
import { createThemedStyles } from "../../theme";
import { Icon } from "../../ui/Icon";

/** An API path with its query, or the URI of a file on this device. */
export type ImageLocation = { path: ApiPath; uri?: undefined } | { uri: string; path?: undefined };

type RemoteImageProps = ImageLocation & {
  /** The accessible name. Leave it out inside a control that has its own. */
  label?: string;
  contentFit?: ImageProps["contentFit"];
  style?: StyleProp<ViewStyle>;
};

/** An image that the API serves to the signed-in user, or a local one that is not yet uploaded. */
export function RemoteImage({
  path,
  uri,
  label = "",
  contentFit = "cover",
  style,
}: RemoteImageProps): ReactElement {
  const styles = useStyles();
  const source = useMemo(
    () =>
      path === undefined ? { uri } : { uri: getApiUrl(path), headers: getAuthorizationHeaders() },
    [path, uri],
  );
  // A failed image loads again when the connection returns.
  const attemptKey = `${source.uri} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  return (
    <View style={[styles.frame, style]}>
      {failedAttemptKey === attemptKey ? (
        <Icon icon={ImageOff} color="secondary" />
      ) : (
        <Image
          source={source}
          alt={label}
          accessibilityLabel={label}
          contentFit={contentFit}
          recyclingKey={source.uri}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedAttemptKey(attemptKey)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.panel,
  },
}));
