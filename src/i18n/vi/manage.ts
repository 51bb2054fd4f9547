import type en from '../en/manage';

export default {
  overview: {
    clockedIn: 'Trong ca',
    turnsToday: 'Tua hôm nay',
    waiting: 'Đang chờ',
  },
  menu: {
    serviceCount_one: '{{count}} dịch vụ',
    serviceCount_other: '{{count}} dịch vụ',
    noServices: 'Chưa có',
    staffCount_one: '{{count}} người',
    staffCount_other: '{{count}} người',
    inviteCount_one: '{{count}} lời mời',
    inviteCount_other: '{{count}} lời mời',
    requestsCount: 'Khách yêu cầu có tính tua',
    requestsAreFree: 'Khách yêu cầu không tính tua',
    timesheetsDetail: 'Giờ làm, chỉnh sửa và xuất tệp',
    overdueShifts_one: '{{count}} ca từ hôm trước chưa đóng',
    overdueShifts_other: '{{count}} ca từ hôm trước chưa đóng',
    shopDetail: 'Phạm vi {{radiusM}} m · Nghỉ sau {{duration}}',
  },
  checklist: {
    title: 'Chuẩn bị mở tiệm',
    progress: 'Xong {{doneCount}}/{{stepCount}}',
    done: 'Đã xong',
    shop: {
      title: 'Thiết lập tiệm',
      detail: 'Tên và phạm vi vào ca',
    },
    services: {
      title: 'Thêm dịch vụ',
      detail: 'Bấm một lần để thêm các dịch vụ quen thuộc',
    },
    staff: {
      title: 'Thêm thợ',
      detail: 'Có điện thoại hay không đều được',
    },
  },
  shop: {
    title: 'Thiết lập tiệm',
    displayName: 'Tên của bạn',
    displayNameHint: 'Thợ trong tiệm sẽ thấy tên này.',
    name: 'Tên tiệm',
    address: 'Địa chỉ (không bắt buộc)',
    create: 'Tạo tiệm',
    save: 'Lưu tiệm',
    created: 'Đã tạo {{name}}',
    saved: 'Đã lưu tiệm',
  },
  zone: {
    title: 'Phạm vi vào ca',
    noCenter:
      'Thợ chỉ vào ca được khi ở gần tiệm. Hãy cho Turnbloom biết vị trí tiệm.',
    description: 'Vòng tròn {{radiusM}} m quanh tiệm',
    useLocation: 'Dùng vị trí hiện tại',
    coordinates: 'Tọa độ',
    coordinatesHint:
      'Không ở tiệm? Nhấn giữ vị trí tiệm trong ứng dụng bản đồ rồi sao chép hai con số.',
    readAs:
      'Tâm: {{latitude}}° {{latHemisphere}}, {{longitude}}° {{lngHemisphere}}',
    north: 'bắc',
    south: 'nam',
    east: 'đông',
    west: 'tây',
    radius: 'Bán kính',
    poorFix:
      'Vị trí này có thể lệch {{accuracyM}} m, khiến thợ không vào ca được. Hãy thử lại gần cửa sổ hoặc dán tọa độ.',
    unknownAccuracy:
      'Điện thoại không cho biết vị trí này chính xác đến đâu. Hãy thử lại gần cửa sổ hoặc dán tọa độ.',
    farFromTimeZone:
      'Vị trí này cách xa múi giờ của tiệm. Hãy xem có thiếu dấu trừ không, hoặc đổi múi giờ.',
    problem: {
      empty: 'Hãy dùng vị trí hiện tại hoặc dán tọa độ của tiệm.',
      link: 'Đây là đường liên kết. Hãy sao chép hai con số, ví dụ 37.33548, -121.89303.',
      incomplete:
        'Mới có một con số. Hãy nhập vĩ độ và kinh độ, ví dụ 37.33548, -121.89303.',
      imprecise:
        'Tọa độ chưa đủ chính xác. Hãy nhập đủ phần thập phân, ví dụ 37.33548, -121.89303.',
      outOfRange:
        'Vĩ độ đứng trước, tối đa 90; kinh độ tối đa 180. Bạn có nhập ngược không?',
      hemisphere: 'Hãy ghi N, S, E hoặc W cho mỗi số và bỏ dấu trừ.',
      unreadable:
        'Đây không giống tọa độ. Hãy nhập hai con số, ví dụ 37.33548, -121.89303.',
    },
  },
  breaks: {
    title: 'Giờ nghỉ tự động',
    after: 'Bắt đầu sau khi làm',
    hours: 'Giờ',
    minutes: 'Phút',
    length: 'Thời gian nghỉ (phút)',
    summary:
      'Sau {{after}} làm việc, thợ được nghỉ {{length}} ngay khi rảnh tay.',
    notWhole: 'Hãy nhập số nguyên.',
    outOfRange: 'Hãy nhập từ {{minimum}} đến {{maximum}}.',
    wholeHours: '{{hours}} giờ',
  },
  timeZone: {
    title: 'Múi giờ',
    hint: 'Số tua được tính lại từ nửa đêm theo múi giờ này.',
    search: 'Thành phố hoặc quốc gia (tiếng Anh)',
    suggested: 'Gợi ý',
    results: 'Kết quả',
    thisPhone: 'Máy này',
    hasMore: 'Gõ thêm để thu hẹp danh sách.',
    empty: {
      title: 'Không thấy múi giờ nào',
      message: 'Hãy thử tên nước hoặc thành phố lớn gần nhất.',
    },
    unknown: 'Hãy chọn múi giờ trong danh sách.',
  },
  services: {
    title: 'Dịch vụ',
    add: 'Thêm dịch vụ',
    edit: 'Sửa dịch vụ',
    empty: {
      title: 'Tiệm bạn có dịch vụ gì?',
      message:
        'Bắt đầu với các dịch vụ quen thuộc. Bạn có thể sửa hoặc lưu trữ sau.',
    },
    addStarterSet: 'Thêm các dịch vụ này',
    addOwn: 'Tự thêm dịch vụ',
    starterSetAdded: 'Đã thêm dịch vụ',
    archivedSection: 'Đã lưu trữ',
    name: 'Tên',
    color: 'Màu · {{color}}',
    colorShared: 'Cùng màu với {{names}}',
    duration: 'Thời gian',
    weight: 'Tính bao nhiêu tua',
    weightHint: {
      none: 'Không tính tua. Thợ vẫn giữ vị trí trong thứ tự tua.',
      half: 'Nửa tua, cho việc nhanh. Hai lần bằng một tua.',
      one: 'Một tua, như phần lớn dịch vụ.',
      oneAndHalf: 'Một tua rưỡi, cho việc lớn hơn.',
      two: 'Hai tua, cho việc lớn nhất.',
    },
    saved: 'Đã lưu {{name}}',
    archive: 'Lưu trữ dịch vụ',
    archiveTitle: 'Lưu trữ {{name}}?',
    archiveMessage:
      'Dịch vụ này sẽ không giao được nữa. Các tua đã làm và đang làm vẫn giữ nguyên, và bạn có thể khôi phục bất cứ lúc nào.',
    archived: 'Đã lưu trữ {{name}}',
    archivedNotice: 'Dịch vụ này đã lưu trữ nên không giao được.',
    restore: 'Khôi phục dịch vụ',
    restored: 'Đã khôi phục {{name}}',
  },
  starter: {
    gelManicure: 'Tay gel',
    classicManicure: 'Tay thường',
    spaPedicure: 'Chân spa',
    gelPedicure: 'Chân gel',
    acrylicFullSet: 'Bộ móng bột',
    acrylicFill: 'Fill bột',
    dipPowder: 'Bột nhúng',
    polishChange: 'Đổi nước sơn',
  },
  colors: {
    pink: 'Hồng',
    red: 'Đỏ',
    orange: 'Cam',
    gold: 'Vàng',
    lime: 'Xanh nõn chuối',
    green: 'Xanh lá',
    teal: 'Xanh ngọc',
    sky: 'Xanh da trời',
    blue: 'Xanh dương',
    violet: 'Tím',
    brown: 'Nâu',
    slate: 'Xám',
  },
  staff: {
    title: 'Nhân viên',
    add: 'Thêm thợ',
    sections: {
      active: 'Đang làm ở tiệm',
      invited: 'Đã mời',
      inactive: 'Đã tạm ngưng',
    },
    status: {
      invited: 'Đã mời',
      expired: 'Mã hết hạn',
      inactive: 'Tạm ngưng',
    },
    noPhone: 'Không có điện thoại',
    empty: {
      title: 'Hiện chỉ có mình bạn',
      message: 'Hãy thêm thợ để họ vào ca và nhận tua.',
    },
    missing: {
      title: 'Không còn trong tiệm',
      message:
        'Người này đã bị xóa khỏi tiệm. Các tua và giờ làm cũ vẫn được giữ.',
    },
    name: 'Tên',
    nameTaken: 'Đã có người tên {{name}}. Hãy thêm họ hoặc chữ cái đầu.',
    nameHint: 'Hiện trên bảng tua và sổ tua.',
    email: 'Email',
    emailHint:
      'Sẽ không có email nào được gửi. Bạn nhận một mã để chia sẻ, mã chỉ dùng được với địa chỉ này.',
    phoneChoice: 'Cách nhận tua',
    withPhone: 'Có điện thoại',
    noPhoneHint:
      'Bạn sẽ vào ca, bắt đầu và kết thúc tua giúp họ trên bảng tua. Bạn có thể mời họ sau.',
    addWithoutPhone: 'Thêm vào tiệm',
    added: 'Đã thêm {{name}}',
    saved: 'Đã lưu thay đổi',
    rename: 'Đổi tên',
    access: 'Quyền truy cập',
    memberTitle: 'Hồ sơ nhân viên',
  },
  skills: {
    title: 'Tay nghề',
    all: 'Làm mọi dịch vụ',
    some: 'Làm {{skillCount}}/{{serviceCount}} dịch vụ',
    explanation:
      'Chọn các dịch vụ {{name}} làm. Với dịch vụ khác, tua được đề xuất cho thợ kế tiếp và {{name}} vẫn giữ vị trí.',
  },
  invite: {
    section: 'Lời mời',
    create: 'Lấy mã mời',
    start: 'Mời dùng ứng dụng',
    startDetail: 'Tua và giờ làm được giữ nguyên',
    screenTitle: 'Mời {{name}}',
    show: 'Xem mã mời',
    validUntil: 'Dùng được đến {{time}}',
    reissue: 'Lấy mã mới',
    reissueDetail: 'Mã cũ sẽ hết hiệu lực',
    expiredDetail: 'Mã trước đã hết hạn',
    changeEmail: 'Đổi email',
    title: 'Mã mời của {{name}}',
    instructions:
      '{{name}} tạo tài khoản bằng {{email}} rồi nhập mã này. Mã dùng một lần, đến {{time}}.',
    shareText:
      'Tham gia {{shopName}} trên Turnbloom: tạo tài khoản bằng {{email}} rồi nhập mã mời {{code}}.',
  },
  shareCode: 'Chia sẻ mã',
  signInCode: {
    issue: 'Lấy mã đăng nhập',
    issueDetail: 'Khi quên mật khẩu',
    title: 'Mã đăng nhập của {{name}}',
    instructions:
      '{{name}} bấm “Quên mật khẩu?”, rồi nhập {{email}}, mã này và mật khẩu mới. Mã dùng một lần, đến {{time}}.',
    shareText:
      'Mã đăng nhập Turnbloom của bạn là {{code}}. Bấm “Quên mật khẩu?” và dùng mã trước {{time}}.',
  },
  actions: {
    promote: {
      label: 'Cho làm quản lý',
      detail: 'Cho chủ tiệm hoặc lễ tân',
      title: 'Cho {{name}} làm quản lý?',
      message:
        '{{name}} sẽ có thể giao tua, xem và sửa giờ làm của mọi người, thay đổi tiệm và nhân viên, kể cả bạn.',
      success: '{{name}} đã là quản lý',
    },
    demote: {
      label: 'Chuyển thành thợ',
      detail: 'Vẫn nhận tua, thôi quản lý',
      title: 'Chuyển {{name}} thành thợ?',
      message:
        '{{name}} sẽ không còn mục Quản lý và không giao tua được nữa. Chỉ quản lý mới đổi lại được.',
      success: '{{name}} đã là thợ',
    },
    deactivate: {
      label: 'Tạm ngưng',
      detail: 'Khi nghỉ dài ngày; có thể mở lại',
      title: 'Tạm ngưng {{name}}?',
      message:
        '{{name}} sẽ bị ra ca, đăng xuất và không nhận tua được cho đến khi bạn mở lại. Các tua và giờ làm cũ vẫn được giữ.',
      success: 'Đã tạm ngưng {{name}}',
    },
    reactivate: {
      label: 'Mở lại',
      detail: 'Trở lại làm ở tiệm',
      title: 'Mở lại cho {{name}}?',
      message: '{{name}} sẽ lại có thể vào ca và nhận tua.',
      success: 'Đã mở lại cho {{name}}',
    },
    withdraw: {
      label: 'Thu hồi lời mời',
      detail: 'Mã sẽ hết hiệu lực',
      title: 'Thu hồi lời mời của {{name}}?',
      message:
        'Mã sẽ hết hiệu lực. Bạn có thể mời lại {{name}} bất cứ lúc nào.',
      success: 'Đã thu hồi lời mời của {{name}}',
    },
    remove: {
      label: 'Xóa khỏi tiệm',
      detail: 'Cho người đã nghỉ việc',
      title: 'Xóa {{name}} khỏi tiệm?',
      message:
        '{{name}} sẽ bị xóa khỏi danh sách nhân viên và mất quyền vào tiệm. Ca đang mở sẽ kết thúc ngay. Các tua và giờ làm cũ vẫn được giữ.',
      success: 'Đã xóa {{name}}',
    },
    turnWarning: 'Tua hiện tại của {{name}} sẽ bị hủy.',
  },
} satisfies typeof en;
