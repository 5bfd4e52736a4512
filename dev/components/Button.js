/** `variant` is `outlined`, `filled`, `tonal`, `plain` or `icon-only`. */
export default function Button({
  Icon,
  variant = 'outlined',
  children,
  ...buttonProps
}) {
  return (
    <button type="button" className={`button ${variant}`} {...buttonProps}>
      {Icon && <Icon size={15} />}
      {children}
    </button>
  );
}
