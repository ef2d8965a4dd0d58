import { type Language, LANGUAGES } from "@lending/core/language.ts";
import Globe from "lucide-react-native/icons/globe";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES, useLanguage } from "../../i18n/use-language.ts";
import { Choice } from "../../ui/choice.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Sheet } from "../../ui/sheet.tsx";

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { language, chooseLanguage } = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(selectedLanguage: Language): void {
    chooseLanguage(selectedLanguage);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Globe}
        title={t("account.language")}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t("account.language")} onClose={() => setIsOpen(false)}>
        <Choice
          label={t("account.language")}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={selectLanguage}
        />
      </Sheet>
    </>
  );
}
