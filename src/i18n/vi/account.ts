import type en from '../en/account';

export default {
  email: 'Email',
  emailInvalid: 'Hãy xem lại email. Email có dạng ten@example.com.',
  password: 'Mật khẩu',
  currentPassword: 'Mật khẩu hiện tại',
  newPassword: 'Mật khẩu mới',
  passwordHint: 'Ít nhất {{minLength}} ký tự. Vài chữ dễ nhớ là được.',
  wrongPassword: 'Mật khẩu không đúng.',
  language: 'Ngôn ngữ',
  code: {
    wrongLength: 'Mã gồm 6 chữ cái và chữ số.',
    unusedCharacter: 'Mã không bao giờ có 0, O, 1, I hay L. Hãy xem lại.',
  },
  signIn: {
    tagline: 'Luôn biết khi nào tới tua mình.',
    submit: 'Đăng nhập',
    forgotPassword: 'Quên mật khẩu?',
    newHere: 'Lần đầu dùng?',
  },
  create: {
    title: 'Tạo tài khoản',
    heading: 'Chào mừng đến Turnbloom',
    message: 'Sau đó, bạn vào tiệm bằng mã mời hoặc tạo tiệm của mình.',
    emailHint: 'Nếu được mời, hãy dùng email bạn đã đưa cho quản lý.',
    submit: 'Tạo tài khoản',
  },
  reset: {
    title: 'Đặt lại mật khẩu',
    heading: 'Hỏi quản lý để lấy mã',
    message:
      'Quản lý mở tên của bạn trong mục Nhân viên để lấy mã. Mã dùng được 15 phút.',
    code: 'Mã đăng nhập',
    submit: 'Lưu và đăng nhập',
    managerHelp: 'Quản lý lấy mã từ người vận hành Turnbloom cho tiệm.',
  },
  noShop: {
    title: 'Hỏi quản lý để lấy mã mời',
    message: 'Đưa email này cho quản lý để nhận mã.',
    code: 'Mã mời',
    submit: 'Vào tiệm',
    joined: 'Chào mừng đến {{shopName}}',
    setUpShop: 'Tạo tiệm của tôi',
    setUpShopDetail: 'Cho tiệm chưa dùng Turnbloom',
  },
  shopInactive: {
    message:
      '{{shopName}} hiện không dùng được Turnbloom. Giờ làm và tua của bạn vẫn được giữ. Hãy hỏi chủ tiệm.',
    checkAgain: 'Kiểm tra lại',
    stillInactive: 'Tiệm vẫn đang ngừng hoạt động.',
  },
  changePassword: {
    title: 'Đổi mật khẩu',
    notice: 'Máy này vẫn đăng nhập. Các máy khác của bạn sẽ bị đăng xuất.',
    submit: 'Lưu mật khẩu mới',
    saved: 'Đã đổi mật khẩu',
  },
  delete: {
    title: 'Xóa tài khoản của tôi',
    heading: 'Không thể hoàn tác',
    message:
      'Email và mật khẩu của bạn sẽ bị xóa, và bạn bị đăng xuất trên mọi máy.',
    shopKeepsHistory:
      '{{shopName}} vẫn giữ giờ làm và các tua đã qua dưới tên {{displayName}}. Ca đang mở sẽ kết thúc, và tua chưa xong sẽ bị hủy.',
    passwordHint: 'Nhập mật khẩu để xác nhận là bạn.',
    confirmTitle: 'Xóa tài khoản của bạn?',
    confirmMessage: '{{email}} sẽ bị xóa vĩnh viễn.',
    confirm: 'Xóa vĩnh viễn',
    dismiss: 'Giữ tài khoản',
    deleted: 'Tài khoản của bạn đã được xóa.',
  },
} satisfies typeof en;
