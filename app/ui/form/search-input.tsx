import Search from "lucide-react-native/icons/search";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Icon } from "../icon.tsx";
import { Input } from "./input.tsx";

const DEBOUNCE_MS = 300;

interface SearchInputProps {
  label: string;
  /** Called with the trimmed text once typing pauses, so that a word costs one request. */
  onSearch: (text: string) => void;
}

export function SearchInput({ label, onSearch }: SearchInputProps): ReactNode {
  const [text, setText] = useState("");
  const emitSearch = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => emitSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      leading={<Icon icon={Search} color="textMuted" size={20} />}
      enterKeyHint="search"
      autoCapitalize="none"
      maxLength={80}
      value={text}
      onChangeText={setText}
    />
  );
}
