import type { PhotoKind } from "@lending/core/api/kyc.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { useIsOnline } from "../../api/use-is-online.ts";
import { useDraft } from "../../runtime/use-draft.ts";
import { LinkButton } from "../../ui/button.tsx";
import { ErrorNotice } from "../../ui/error-notice.tsx";
import { Inline, Split, Stack } from "../../ui/layout.tsx";
import { Caption, Text } from "../../ui/text.tsx";
import { useTheme } from "../../ui/theme.tsx";
import { MIN_HEIGHT, RADIUS, SPACE } from "../../ui/tokens.ts";
import { useLatestUpload, useUploadPhoto } from "./photo-uploads.ts";
import { UPLOADED_PHOTOS_DRAFT } from "./profile-values.ts";

/** A photo in the review, with the progress of its upload. */
export function PhotoRow({ kind, onRetake }: { kind: PhotoKind; onRetake: () => void }): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const isOnline = useIsOnline();
  const upload = useLatestUpload(kind);
  const uploadPhoto = useUploadPhoto(kind);
  const isUploaded = useDraft(UPLOADED_PHOTOS_DRAFT).values[kind];
  const title = t(`kyc.step.${kind}`);

  function describeUpload(): string {
    if (upload?.status === "pending") return t(isOnline ? "kyc.upload.sending" : "kyc.upload.waiting");
    if (!isUploaded) return t("kyc.upload.notSent");
    return t(upload ? "kyc.upload.sent" : "kyc.upload.sentEarlier");
  }

  return (
    <Stack style={styles.row}>
      <Split>
        <Inline gap="md" style={styles.shrinking}>
          {upload && !isStacked && (
            <Image
              aria-hidden
              source={{ uri: upload.photo.previewUri }}
              resizeMethod="resize"
              style={styles.thumbnail}
            />
          )}
          <View accessible aria-live="polite" style={styles.shrinking}>
            <Caption>{title}</Caption>
            <Text variant="strong">{describeUpload()}</Text>
          </View>
        </Inline>
        <LinkButton
          label={t("common.change")}
          accessibleName={t("kyc.review.change", { title })}
          onPress={onRetake}
        />
      </Split>
      {upload && <ErrorNotice error={upload.error} onRetry={() => uploadPhoto(upload.photo)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  shrinking: { flexShrink: 1 },
  thumbnail: { height: MIN_HEIGHT.target, aspectRatio: 1, borderRadius: RADIUS.control },
});
