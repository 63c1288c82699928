import { TextField } from "@/components";
import { CODE_LENGTH, DEFAULT_HOST_NICKNAME, type Role } from "@/domain/live";

import type { SessionFormState } from "../hooks/useSessionForm";

export function CodeField({ form }: { form: SessionFormState }) {
  return (
    <TextField
      label="Code"
      placeholder={`${CODE_LENGTH} characters`}
      value={form.code}
      error={form.errors.code}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      onChangeText={form.setCode}
      onSubmitEditing={() => form.submitForm("guest")}
    />
  );
}

/** The return key submits the form as `role`. */
export function NicknameField({ form, role }: { form: SessionFormState; role: Role }) {
  return (
    <TextField
      label="Nickname"
      placeholder={role === "host" ? DEFAULT_HOST_NICKNAME : "For this session only"}
      value={form.nickname}
      error={form.errors.nickname}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      onChangeText={form.setNickname}
      onSubmitEditing={() => form.submitForm(role)}
    />
  );
}
