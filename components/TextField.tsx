import { FieldError } from "./FieldError";
import { Column } from "./Flex";
import { Input, type InputProps } from "./Input";
import { Label } from "./Label";

interface TextFieldProps extends InputProps {
  error?: string | null;
}

export function TextField({ error, ...props }: TextFieldProps) {
  return (
    <Column gap="sm">
      <Label aria-hidden>{props.label}</Label>
      <Input {...props} isInvalid={Boolean(error)} />
      <FieldError message={error} />
    </Column>
  );
}
