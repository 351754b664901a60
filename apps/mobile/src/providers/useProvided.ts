import { use, type Context } from "react";

export function useProvided<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`No ${name} is provided above this component.`);
  return value;
}
