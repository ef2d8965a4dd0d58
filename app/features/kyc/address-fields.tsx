import type { Area, City } from "@lending/core/api/addresses.ts";
import { MAX_STREET_LENGTH } from "@lending/core/profile.ts";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Modal } from "react-native";
import { Field } from "../../ui/form/field.tsx";
import { PickerField } from "../../ui/form/picker-field.tsx";
import { Stack } from "../../ui/layout.tsx";
import { useTheme } from "../../ui/theme.tsx";
import { AreaList } from "./area-list.tsx";
import { formatArea } from "./areas.ts";
import type { ProfileFieldsProps } from "./profile-fields.tsx";
import { useBarangays, useCities, useRegions } from "./queries.ts";

const AREA_LEVELS = ["region", "city", "barangay"] as const;
type AreaLevel = (typeof AREA_LEVELS)[number];

const SELECTION_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Region, city and barangay are picked in one run: each choice opens the next list. */
export function AddressFields({ form: { control, setValue } }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { isMotionReduced } = useTheme();
  const [region, city] = useWatch({ control, name: ["region", "city"] });
  const regions = useRegions();
  const cities = useCities(region);
  const barangays = useBarangays(city);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickerLevel, setPickerLevel] = useState<AreaLevel>("region");

  function openPicker(level: AreaLevel): void {
    if (!region) setPickerLevel("region");
    else setPickerLevel(level === "barangay" && !city ? "city" : level);
    setIsPickerOpen(true);
  }

  function closePicker(): void {
    setIsPickerOpen(false);
  }

  function selectRegion(selectedRegion: Area): void {
    if (selectedRegion.code !== region?.code) {
      setValue("city", null);
      setValue("barangay", null);
    }
    setValue("region", selectedRegion, SELECTION_OPTIONS);
    setPickerLevel("city");
  }

  function selectCity(selectedCity: City): void {
    if (selectedCity.code !== city?.code) setValue("barangay", null);
    setValue("city", selectedCity, SELECTION_OPTIONS);
    setPickerLevel("barangay");
  }

  function selectBarangay(selectedBarangay: Area): void {
    setValue("barangay", selectedBarangay, SELECTION_OPTIONS);
    closePicker();
  }

  const listProps = { title: t(`kyc.area.${pickerLevel}`), onClose: closePicker };
  return (
    <Stack gap="lg">
      {AREA_LEVELS.map((level) => (
        <PickerField
          key={level}
          control={control}
          name={level}
          label={t(`kyc.area.${level}`)}
          describeValue={(area) => (area ? formatArea(area) : undefined)}
          onPress={() => openPicker(level)}
        />
      ))}
      <Field
        control={control}
        name="street"
        label={t("kyc.street")}
        hint={t("kyc.streetHint")}
        validate={(street) => (street.trim() ? undefined : t("kyc.streetMissing"))}
        autoComplete="street-address"
        textContentType="streetAddressLine1"
        autoCapitalize="words"
        maxLength={MAX_STREET_LENGTH}
      />
      <Modal
        aria-label={listProps.title}
        visible={isPickerOpen}
        onRequestClose={closePicker}
        animationType={isMotionReduced ? "none" : "fade"}
        statusBarTranslucent
        navigationBarTranslucent
      >
        {pickerLevel === "region" && <AreaList {...listProps} query={regions} onSelect={selectRegion} />}
        {pickerLevel === "city" && (
          <AreaList {...listProps} parentArea={region} query={cities} onSelect={selectCity} />
        )}
        {pickerLevel === "barangay" && (
          <AreaList {...listProps} parentArea={city} query={barangays} onSelect={selectBarangay} />
        )}
      </Modal>
    </Stack>
  );
}
