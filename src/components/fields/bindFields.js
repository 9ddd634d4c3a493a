// Makes `bind(name)`, which gives an input the value, the error and the change of that field of a form.
export const bindFields =
  ({ form, errors, change }) =>
  (name) => ({
    value: form[name],
    error: errors[name],
    onChange: (value) => change({ [name]: value }),
  });
