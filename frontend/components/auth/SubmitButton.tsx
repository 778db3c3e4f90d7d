import { Button, type ButtonProps } from "@/components/common/Button";
import { useOnline } from "@/hooks/useOnline";

/** A form's main button, which waits while the device is offline. */
export function SubmitButton({ disabled, ...button }: ButtonProps) {
  const online = useOnline();
  return <Button weight="filled" size="lg" disabled={disabled || !online} {...button} />;
}
